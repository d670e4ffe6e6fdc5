import type { RoutePlugin } from '../../dependencies';
import { addCreateRoutes, addEditRoutes } from '../forms/routes';
import { addImportRoutes } from '../imports/routes';
import { addListRoute } from '../lists/render-list';
import { BRAND_EDITOR, BRAND_LIST } from './brands';
import { BRAND_KIND, SAKE_KIND } from './catalog-kinds';
import { SAKE_EDITOR } from './sake-editor';
import { SAKE_LIST } from './sake-list';

export const catalogRoutes: RoutePlugin = async (app, dependencies) => {
  const { pool } = dependencies;

  addListRoute(app, pool, SAKE_LIST);
  addCreateRoutes(app, pool, SAKE_EDITOR);
  addEditRoutes(app, pool, SAKE_EDITOR);
  addImportRoutes(app, dependencies, SAKE_KIND);

  addListRoute(app, pool, BRAND_LIST);
  addCreateRoutes(app, pool, BRAND_EDITOR);
  addEditRoutes(app, pool, BRAND_EDITOR);
  addImportRoutes(app, dependencies, BRAND_KIND);
};
