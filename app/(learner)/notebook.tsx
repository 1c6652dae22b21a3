export { NotebookScreen as default } from '@/components/notebook/notebook-screen';
