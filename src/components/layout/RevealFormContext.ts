import { createContext } from 'react';

/** Scrolls to the form below a list on a phone, so that its errors come into view. */
export const RevealFormContext = createContext<() => void>(() => undefined);
