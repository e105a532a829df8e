import { CATALOGUE, type PropsOf } from './catalogue';

/** From a route's segments as its files spell them, such as `source`, `[id]`: never its values. */
export function screenNameOf(
  segments: readonly string[]
): PropsOf<'screen.viewed'>['screen'] | undefined {
  const [first, tab = 'dashboard'] = segments;
  const name = first === '(tabs)' ? tab : first;
  return CATALOGUE['screen.viewed'].screen.find((listed) => listed === name);
}
