import { useUniwind } from 'uniwind';

export const useIsDark = () => useUniwind().theme === 'dark';
