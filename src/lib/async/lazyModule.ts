/** A module that the web build fetches on demand. Unlike React.lazy, it never caches a failure. */
export interface LazyModule<Module> {
  /** Returns undefined until `load` has succeeded. */
  getModule: () => Module | undefined;
  load: () => Promise<Module>;
}

const lazyModules: LazyModule<unknown>[] = [];

/** Call it at module level: the result is registered for `listLazyModules`. */
export function createLazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  let loadedModule: Module | undefined;
  const lazyModule = {
    getModule: () => loadedModule,
    load: async () => (loadedModule ??= await importModule()),
  };
  lazyModules.push(lazyModule);
  return lazyModule;
}

export function listLazyModules(): readonly LazyModule<unknown>[] {
  return lazyModules;
}
