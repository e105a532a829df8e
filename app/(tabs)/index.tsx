import type { ReactElement } from 'react';

import { Dashboard } from '@/components/dashboard/Dashboard';

export default function DashboardRoute(): ReactElement {
  return <Dashboard />;
}
