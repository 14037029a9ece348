import axios, { AxiosError } from "axios";
import { dispatchRequest } from "./dispatch.ts";

export function createAxiosAdapter(store) {
  return async (config) => {
    const { status, bodyText } = await dispatchRequest(store, {
      method: config.method,
      url: axios.getUri({ url: config.url, params: config.params }),
      token: config.headers.get("Authorization")?.replace("Bearer ", ""),
      bodyText: config.data,
    });
    const response = { status, data: bodyText, headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  };
}
