import { defineText } from '../../i18n/i18n';

export const useMapDataText = defineText('mapData', {
  en: {
    title: 'Map data',
    askOperator:
      'Whoever runs your Drumbun server can add every postcode, village and street from free public data.',
    detailed: 'Detailed',
    approximate: 'Approximate',
    updated: 'Imported {{date}}',
    places: 'Addresses',
    europe: 'Europe',
    localities_one: '{{shown}} locality',
    localities_other: '{{shown}} towns and villages',
    postalAreas_one: '{{shown}} postal district',
    postalAreas_other: '{{shown}} postal districts',
    postcodes_one: '{{shown}} postcode',
    postcodes_other: '{{shown}} postcodes',
    pins: 'Your own pins',
    pinsBody: 'A pin that you move, or that a driver confirms at the door, is used the next time.',
    roads: 'Roads',
    mainRoads: 'Europe’s main roads and ferries',
    mainRoadsBody: 'Where there are no streets, short legs are estimated and say so.',
    streets: 'Every street, with its one-way rules',
    credits:
      'Data from Natural Earth, GeoNames (CC BY 4.0) and MaxMind’s GeoLite2 (CC BY-SA 4.0). Imported streets © OpenStreetMap contributors. Imported British postcodes contain Ordnance Survey, Royal Mail and Office for National Statistics data, © Crown and Royal Mail copyright and database right.',
  },
  ro: {
    title: 'Date de hartă',
    askOperator:
      'Cine administrează serverul Drumbun poate adăuga toate codurile poștale, satele și străzile din date publice gratuite.',
    detailed: 'Detaliate',
    approximate: 'Aproximative',
    updated: 'Importate pe {{date}}',
    places: 'Adrese',
    europe: 'Europa',
    localities_one: '{{shown}} localitate',
    localities_few: '{{shown}} localități',
    localities_other: '{{shown}} de localități',
    postalAreas_one: '{{shown}} zonă poștală',
    postalAreas_few: '{{shown}} zone poștale',
    postalAreas_other: '{{shown}} de zone poștale',
    postcodes_one: '{{shown}} cod poștal',
    postcodes_few: '{{shown}} coduri poștale',
    postcodes_other: '{{shown}} de coduri poștale',
    pins: 'Punctele marcate de voi',
    pinsBody:
      'Un punct mutat de tine sau confirmat de șofer la poartă este folosit și data viitoare.',
    roads: 'Drumuri',
    mainRoads: 'Drumurile principale și feriboturile Europei',
    mainRoadsBody: 'Unde lipsesc străzile, distanțele scurte sunt estimate și apar ca atare.',
    streets: 'Toate străzile, cu sensurile unice',
    credits:
      'Date de la Natural Earth, GeoNames (CC BY 4.0) și GeoLite2 de la MaxMind (CC BY-SA 4.0). Străzile importate © contribuitorii OpenStreetMap. Codurile poștale britanice importate conțin date Ordnance Survey, Royal Mail și Office for National Statistics, © Crown și Royal Mail.',
  },
});
