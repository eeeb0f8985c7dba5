import axios, { type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** The axios instance behind every generated function. The host sets its address and token. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `type=a&type=b`.
  paramsSerializer: { indexes: null },
});

export const sendRequest = async <Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> => {
  const response = await httpClient.request<Body>({ ...config, ...options });
  return response.data;
};
