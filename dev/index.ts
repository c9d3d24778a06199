import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp.tsx';

registerRootComponent(DevApp);
