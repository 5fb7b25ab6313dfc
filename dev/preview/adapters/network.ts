import { AxiosError } from 'axios';
import { createHttpClient, type HttpClient } from '../../../src/services/api/httpClient';
import type { Connectivity } from '../../../src/types/adapters';
import { simulator } from '../simulator';

/** Vite forwards /api to the server. */
export function createPreviewHttpClient(): HttpClient {
  const httpClient = createHttpClient(`${window.location.origin}/api`);
  httpClient.interceptors.request.use(config => {
    if (simulator.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return httpClient;
}

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    listener(!simulator.getState().isAirplaneMode);
    return simulator.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) {
        listener(!state.isAirplaneMode);
      }
    });
  },
};
