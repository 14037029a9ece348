import type { Endpoint, ReplyOf, RequestOf } from "@homesum/domain/api/endpoint.ts";
import type { RawRequest } from "@homesum/domain/api/parse-request.ts";
import axios, { type AxiosAdapter, type AxiosError } from "axios";
import { createContext, useContext } from "react";
import { ApiFailure } from "./failure.ts";

const TIMEOUT_MS = 15_000;

/** Calls one route. It rejects with an `ApiFailure`. */
export type CallApi = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
) => Promise<ReplyOf<E>>;

export type ApiAddress = {
  url: string;
  /** Carries requests in place of the network. */
  adapter?: AxiosAdapter;
};

type SignedIn = { token: string; onUnauthorized?: () => void };

export function getAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function connectApi({ url, adapter }: ApiAddress, session?: SignedIn): CallApi {
  const http = axios.create({
    baseURL: url,
    adapter,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: session && getAuthHeaders(session.token),
  });
  return async ({ method, path }, request) => {
    const { id = "", query, body } = request as RawRequest;
    try {
      const requestPath = path.replace(":id", encodeURIComponent(id));
      return (await http.request({ method, url: requestPath, params: query, data: body })).data;
    } catch (error) {
      const failure = new ApiFailure(error as AxiosError);
      if (failure.status === 401) session?.onUnauthorized?.();
      throw failure;
    }
  };
}

export const ApiContext = createContext<CallApi | null>(null);

export function useApi(): CallApi {
  const call = useContext(ApiContext);
  if (!call) throw new Error("There is no ApiContext above this component.");
  return call;
}
