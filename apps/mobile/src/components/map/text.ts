import { defineText } from '../../i18n/i18n';

export const useMapText = defineText('map', {
  en: {
    map: 'Map',
    showAll: 'Show everything',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    panel: 'Details',
    resize: 'Resize the panel',
    unavailable: 'The map is not available',
    find: 'Place on the map',
    findHint: 'Type a town or postcode, or paste a map link. Then drag the pin.',
    chosen: 'The chosen place',
  },
  ro: {
    map: 'Hartă',
    showAll: 'Arată tot',
    zoomIn: 'Mărește',
    zoomOut: 'Micșorează',
    panel: 'Detalii',
    resize: 'Redimensionează panoul',
    unavailable: 'Harta nu este disponibilă',
    find: 'Locul pe hartă',
    findHint: 'Scrie localitatea sau codul poștal, ori lipește un link de hartă. Apoi trage pinul.',
    chosen: 'Locul ales',
  },
});
