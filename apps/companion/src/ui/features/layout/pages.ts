import { Images, LayoutDashboard, Smartphone } from 'lucide-react';
import { OverviewPage } from '../overview/OverviewPage';
import { PhonesPage } from '../phones/PhonesPage';
import { ReceivedPage } from '../received/ReceivedPage';

export const PAGES = [
  { name: 'overview', icon: LayoutDashboard, Content: OverviewPage },
  { name: 'received', icon: Images, Content: ReceivedPage },
  { name: 'phones', icon: Smartphone, Content: PhonesPage },
] as const;

export type Page = (typeof PAGES)[number];
