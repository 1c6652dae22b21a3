import type { SystemSettings } from '@/services/system-settings';

export const browserSystemSettings: SystemSettings = {
  openAppSettings: async () => window.alert("Change this site's permissions from the browser's address bar."),
};
