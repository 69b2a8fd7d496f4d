export { BareStack as default } from '@/components/layout';
