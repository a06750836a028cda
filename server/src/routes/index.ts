import type { Routes } from '../http/api';
import { insurerRoutes } from './insurer';
import { siteRoutes } from './sites';

export const ROUTES: Routes[] = [insurerRoutes, siteRoutes];
