import { useEffect, useState } from 'react';

type Leave = () => void;

/** Leaves a screen one render after its work is done, by when its guard against leaving has let go. */
export function useFinish(): [isFinished: boolean, finish: (leave: Leave) => void] {
  const [exit, setExit] = useState<{ leave: Leave } | null>(null);
  useEffect(() => exit?.leave(), [exit]);
  return [exit !== null, (leave) => setExit((first) => first ?? { leave })];
}
