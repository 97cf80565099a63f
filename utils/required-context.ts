import { createContext, useContext } from 'react';

/** A provider and its hook, for a value that has no sensible default. */
export function createRequiredContext<Value>(name: string) {
    const Context = createContext<Value | undefined>(undefined);
    function useValue(): Value {
        const value = useContext(Context);
        if (value === undefined) throw new Error(`${name} is used outside its provider`);
        return value;
    }
    return [Context.Provider, useValue] as const;
}
