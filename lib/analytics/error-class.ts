import { CATALOGUE, type PropsOf } from './catalogue';

/** An error's message and stack may quote anything, so only a listed class name is taken. */
export function errorClassOf(error: unknown): PropsOf<'app.failed'>['error'] {
  const name = error instanceof Error ? error.name : '';
  return CATALOGUE['app.failed'].error.find((listed) => listed === name) ?? 'other';
}
