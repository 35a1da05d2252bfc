import type { Scheme } from './palette';

export function applySchemeToSystem(choice: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
