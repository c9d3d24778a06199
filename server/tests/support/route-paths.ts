import type { Route } from '../../src/http/route.ts';

export function formatRoute({ method, path }: Route): string {
  return `${method.toUpperCase()} ${path}`;
}

export function fillPath(pathTemplate: string, params: Record<string, unknown> = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => String(params[name]));
}
