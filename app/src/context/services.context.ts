import {createContext} from 'react';
import type {Services} from '../services/services';
import {useRequired} from './required';

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export const useServices = (): Services => useRequired(ServicesContext);
