import type { Speaker } from '@/lib/api/types';

export const CHARACTERS: Record<Speaker, { name: string; figure: number; avatar: number }> = {
  maya: {
    name: 'Maya',
    figure: require('@/assets/images/characters/maya.webp'),
    avatar: require('@/assets/images/characters/maya-avatar.webp'),
  },
  daniel: {
    name: 'Daniel',
    figure: require('@/assets/images/characters/daniel.webp'),
    avatar: require('@/assets/images/characters/daniel-avatar.webp'),
  },
};

/** Also shown for a unit that was published after this release. */
export const DEFAULT_BACKDROP: number = require('@/assets/images/backdrops/first-week.webp');

export const BACKDROPS: Record<string, number> = {
  'first-week': DEFAULT_BACKDROP,
  phone: require('@/assets/images/backdrops/phone.webp'),
  office: require('@/assets/images/backdrops/office.webp'),
  'time-and-tasks': require('@/assets/images/backdrops/time-and-tasks.webp'),
  'visitors-and-trips': require('@/assets/images/backdrops/visitors-and-trips.webp'),
  meetings: require('@/assets/images/backdrops/meetings.webp'),
  projects: require('@/assets/images/backdrops/projects.webp'),
  clients: require('@/assets/images/backdrops/clients.webp'),
  presenting: require('@/assets/images/backdrops/presenting.webp'),
  career: require('@/assets/images/backdrops/career.webp'),
};
