import type { ParkContent } from '../services/content/parkContent';
import { createRequiredContext } from './createRequiredContext';

export const [ContentContext, useContent] = createRequiredContext<ParkContent>('ContentContext');
