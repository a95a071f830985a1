import { use } from 'react';

import { AppPartsContext } from '../components/contexts/AppPartsContext';

/** @returns {import('../services/createServices').Services & {MapSurface: React.ComponentType | null}} */
export const useAppParts = () => use(AppPartsContext);
