import { createContext } from 'react';

/** @type {React.Context<(message: string, options?: {isError?: boolean}) => void>} */
export const ToastContext = createContext(null);
