export { OfferTools } from './OfferTools';
