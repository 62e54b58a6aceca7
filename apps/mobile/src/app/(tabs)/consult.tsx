export { ConsultScreen as default } from '@/components/consult/ConsultScreen';
