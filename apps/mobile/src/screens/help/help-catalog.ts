import type { Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import Laptop from 'lucide-react-native/icons/laptop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { i18n } from '../../i18n';
import { HELP_TOPIC_IDS, type HelpTopicId } from '../../navigation/help-topics';

export const HELP_CATEGORIES = [
  { id: 'space', icon: Trash, tone: 'amber' },
  { id: 'drives', icon: HardDrive, tone: 'blue' },
  { id: 'content', icon: Images, tone: 'blue' },
  { id: 'computer', icon: Laptop, tone: 'purple' },
  { id: 'backups', icon: ShieldCheck, tone: 'green' },
] as const satisfies readonly { id: string; icon: LucideIcon; tone: Tone }[];

type HelpCategory = (typeof HELP_CATEGORIES)[number];

const [space, drives, content, computer, backups] = HELP_CATEGORIES;

const CATEGORY_BY_TOPIC_ID: Record<HelpTopicId, HelpCategory> = {
  deletionSafety: space,
  spaceNotFreed: space,
  icloudPhotos: space,
  panicMode: space,
  driveFormat: drives,
  connectDrive: drives,
  checkDrive: drives,
  driveTooSlow: drives,
  livePhotos: content,
  hiddenAlbum: content,
  photoAccess: content,
  contactsBackup: content,
  filesFolder: content,
  getCompanion: computer,
  computerNotFound: computer,
  pairing: computer,
  healthScore: backups,
  failedItems: backups,
  backgroundLimits: backups,
  newPhone: backups,
  privacy: backups,
};

export interface HelpTopic {
  id: HelpTopicId;
  category: HelpCategory;
  question: string;
  paragraphs: string[];
  /** Further search terms, which are never shown. */
  keywords: string;
}

export function getHelpTopic(id: HelpTopicId): HelpTopic {
  return {
    id,
    category: CATEGORY_BY_TOPIC_ID[id],
    question: i18n.t(`help:topics.${id}.question`),
    paragraphs: i18n.t(`help:topics.${id}.answer`, { returnObjects: true }),
    keywords: i18n.t(`help:topics.${id}.keywords`),
  };
}

export function listHelpTopics(category?: HelpCategory): HelpTopic[] {
  return HELP_TOPIC_IDS.map(getHelpTopic).filter(
    (topic) => !category || topic.category === category,
  );
}
