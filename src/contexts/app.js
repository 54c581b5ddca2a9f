import {createContext, useContext} from 'react';

/** The phone's services, or their stand-ins. */
export const PlatformContext = createContext(null);
export const usePlatform = () => useContext(PlatformContext);

/** True for everything under the lock screen, which must take no input of any kind. */
export const InertContext = createContext(false);
export const useIsInert = () => useContext(InertContext);

/** `{showDialog, showSheet, runWithProgress}`, from OverlayProvider. */
export const OverlayContext = createContext(null);
export const useOverlays = () => useContext(OverlayContext);

/** `{showToast, clearTransientToasts, clearToasts}`, from ToastProvider. */
export const ToastContext = createContext(null);
export const useToasts = () => useContext(ToastContext);

/** The open ledger's currency. A context, because a store subscription per amount costs more. */
export const CurrencyContext = createContext(null);

/** A ref to the view that blocks the second tap of a double tap. */
export const TapBlockerContext = createContext(null);
