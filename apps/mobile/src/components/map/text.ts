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
  },
  ro: {
    map: 'Hartă',
    showAll: 'Arată tot',
    zoomIn: 'Mărește',
    zoomOut: 'Micșorează',
    panel: 'Detalii',
    resize: 'Redimensionează panoul',
    unavailable: 'Harta nu este disponibilă',
  },
});
