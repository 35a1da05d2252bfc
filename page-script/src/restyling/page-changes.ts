import { isElement } from '../elements';

/** Sites toggle a class on their outermost boxes as you scroll; restyling all for that would stutter. */
const LARGEST_RECLASSED_TREE = 300;

function isStylesheet(target: EventTarget | null): boolean {
  return isElement(target) && target.matches('style, link[rel~="stylesheet" i]');
}

function changedRoots(record: MutationRecord, inlineStyle: RegExp): Node[] {
  const { target, attributeName } = record;
  if (attributeName && isElement(target)) {
    const [before, after] = [record.oldValue ?? '', target.getAttribute(attributeName) ?? ''];
    const matters =
      attributeName === 'style'
        ? String(before.match(inlineStyle)) !== String(after.match(inlineStyle))
        : before !== after && target.getElementsByTagName('*').length <= LARGEST_RECLASSED_TREE;
    return matters ? [target] : [];
  }
  if ([target, ...record.addedNodes, ...record.removedNodes].some(isStylesheet)) return [document];
  return record.type === 'characterData' ? [target] : [...record.addedNodes];
}

export interface PageWatch {
  /** Runs `work`, and does not report the changes that it makes. */
  unnoticed(work: () => void): void;
  stop(): void;
}

/** Reports each part of the page whose style may have changed. `inlineStyle` matches the declarations that matter. */
export function watchPage(inlineStyle: RegExp, onChange: (root: Node) => void): PageWatch {
  const report = (records: MutationRecord[]): void => {
    for (const record of records) changedRoots(record, inlineStyle).forEach(onChange);
  };
  const observer = new MutationObserver(report);
  observer.observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'style'],
    attributeOldValue: true,
  });

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const onLoad = ({ target }: Event): void => {
    if (isStylesheet(target)) onChange(document);
  };
  document.addEventListener('load', onLoad, options);
  const onTransition = ({ target, propertyName }: TransitionEvent): void => {
    if (isElement(target) && propertyName.match(inlineStyle)) onChange(target);
  };
  document.addEventListener('transitionend', onTransition, options);
  // Turning the phone can bring other media queries into force.
  matchMedia('(orientation: portrait)').addEventListener('change', () => onChange(document), options);

  return {
    unnoticed(work) {
      report(observer.takeRecords());
      work();
      observer.takeRecords();
    },
    stop() {
      observer.disconnect();
      listening.abort();
    },
  };
}
