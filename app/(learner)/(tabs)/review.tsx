export { KnowledgeBankScreen as default } from '@/components/review/knowledge-bank-screen';
