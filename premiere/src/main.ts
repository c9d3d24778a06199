import fs from 'fs';
import premiere from 'premierepro';
import uxp from 'uxp';
import { renderPanel } from './renderPanel.tsx';

/** Set by bundle.ts. */
declare const DEFAULT_SERVER_URL: string | null;

renderPanel({ premiere, uxp, fs }, DEFAULT_SERVER_URL);
