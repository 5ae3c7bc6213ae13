import { buildWebApp } from '../../dev/web/build';

export default function buildApp() {
  return buildWebApp('development');
}
