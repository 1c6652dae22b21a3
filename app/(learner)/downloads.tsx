export { DownloadsScreen as default } from '@/components/downloads/downloads-screen';
