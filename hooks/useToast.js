import { use } from 'react';

import { ToastContext } from '../components/contexts/ToastContext';

export const useToast = () => use(ToastContext);
