import type { Routes } from '../http/api';
import { insurerRoutes } from './insurer';

export const ROUTES: Routes[] = [insurerRoutes];
