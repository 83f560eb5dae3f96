import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device services that the entry point passed in, plus `config` and `socketClient`. */
export const useServices = () => useContext(ServicesContext);
