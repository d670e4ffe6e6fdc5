export { BarcodeScan as default } from '@/components/scan/BarcodeScan';
