export { CatalogueScreen as default } from '@/components/boards/CatalogueScreen';
