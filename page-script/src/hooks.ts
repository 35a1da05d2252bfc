/** A window with its own built-ins: the post's, or a blank frame's. */
export type Realm = Window & typeof globalThis;

type Proceed = (...args: unknown[]) => unknown;

/** A proxy keeps the built-in's name and length, which libraries check. A method that is absent is skipped. */
export function hookMethod<Self extends object>(
  owner: Self,
  name: string,
  hook: (self: Self, args: unknown[], proceed: Proceed) => unknown,
): void {
  const original: unknown = Reflect.get(owner, name);
  if (typeof original !== 'function') return;
  const hooked = new Proxy(original, {
    apply: (target, self: Self, args: unknown[]) =>
      hook(self, args, (...next) => Reflect.apply(target, self, next)),
  });
  Reflect.set(owner, name, hooked);
}

export function hookSetter<Self extends object>(
  owner: Self,
  name: string,
  hook: (self: Self, value: unknown, proceed: (value: unknown) => void) => void,
): void {
  const original = Object.getOwnPropertyDescriptor(owner, name)?.set;
  if (!original) return;
  Object.defineProperty(owner, name, {
    set(this: Self, value: unknown) {
      hook(this, value, (next) => original.call(this, next));
    },
  });
}

export function afterGetter(owner: object, name: string, hook: (value: unknown) => void): void {
  const original = Object.getOwnPropertyDescriptor(owner, name)?.get;
  if (!original) return;
  Object.defineProperty(owner, name, {
    get(this: object) {
      const value: unknown = original.call(this);
      hook(value);
      return value;
    },
  });
}

/** The browser makes text of whatever it is given. A value that holds no ad is passed on as it came. */
function cleanValue(value: unknown, clean: (text: string) => string): unknown {
  const text = String(value);
  const cleaned = clean(text);
  return cleaned === text ? value : cleaned;
}

/** Passes one argument of a method through `clean`. */
export function cleanArgument(
  owner: object,
  name: string,
  position: number,
  clean: (text: string) => string,
): void {
  hookMethod(owner, name, (_, args, proceed) =>
    proceed(...args.map((value, index) => (index === position ? cleanValue(value, clean) : value))),
  );
}

/** Passes what is assigned to a property through `clean`. */
export function cleanAssignment<Self extends object>(
  owner: Self,
  name: string,
  clean: (text: string, self: Self) => string,
): void {
  hookSetter(owner, name, (self, value, proceed) => proceed(cleanValue(value, (text) => clean(text, self))));
}
