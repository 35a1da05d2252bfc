import { DARK_ENGINE } from './bundles.generated';
import { COMMAND_RECEIVER, type PageCommand } from './page-options';
import { toScriptLiteral } from './script-literal';

export function setScaleCommand(scale: number): PageCommand {
  return { type: 'set-scale', scale };
}

export function setDarkCommand(dark: boolean): PageCommand {
  return { type: 'set-dark', darkEngine: dark ? DARK_ENGINE : null };
}

/** Answered by an `images` message within about five seconds. */
export function collectImagesCommand(): PageCommand {
  return { type: 'collect-images' };
}

/** The web build's answer to `need-page`. */
export function showPageCommand(html: string, encoding: string): PageCommand {
  return { type: 'show-page', html, encoding };
}

/** For a phone's `injectJavaScript`. The web build passes the command itself to `postMessage`. */
export function toInjectedScript(command: PageCommand): string {
  return `window.${COMMAND_RECEIVER}?.(${toScriptLiteral(command)});true;`;
}
