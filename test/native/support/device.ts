import { EventEmitter } from "node:events";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { AxiosError } from "axios";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { AppState, DeviceEventEmitter } from "react-native";
import { runAndFlush } from "./flush.ts";

/** The contents of the mocked keychain, by key. */
export const keychainItems = new Map();

const networkState = { isConnected: true };
const systemEvents = new EventEmitter().setMaxListeners(0);

function addSystemListener(eventName, listener) {
  systemEvents.on(eventName, listener);
  return { remove: () => systemEvents.off(eventName, listener) };
}

export async function resetDevice() {
  networkState.isConnected = true;
  onlineManager.setOnline(true);
  keychainItems.clear();
  await AsyncStorage.clear();
  SecureStore.getItemAsync.mockImplementation(async (key) => keychainItems.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychainItems.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychainItems.delete(key));
  AppState.addEventListener.mockImplementation(addSystemListener);
  addNetworkStateListener.mockImplementation((listener) => addSystemListener("network", listener));
  getNetworkStateAsync.mockResolvedValue(networkState);
}

export function setAppState(state) {
  return runAndFlush(() => systemEvents.emit("change", state));
}

export function setConnected(isConnected) {
  networkState.isConnected = isConnected;
  return runAndFlush(() => systemEvents.emit("network", networkState));
}

/** Wraps the axios adapter `adapter` so that requests fail while the device is disconnected. */
export function requireConnection(adapter) {
  return async (config) => {
    if (!networkState.isConnected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    return adapter(config);
  };
}

export function pressHardwareBack() {
  return runAndFlush(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
