import {defineMessages} from 'react-intl';

export const emergencyNames = defineMessages({
  112: {id: 'emergency.112', defaultMessage: 'Any emergency'},
  113: {id: 'emergency.113', defaultMessage: 'Police'},
  115: {id: 'emergency.115', defaultMessage: 'Fire brigade'},
  118: {id: 'emergency.118', defaultMessage: 'Ambulance'},
});

export const sectionNames = defineMessages({
  emergency: {id: 'contacts.emergency', defaultMessage: 'Emergency'},
  waste: {id: 'contacts.waste', defaultMessage: 'Waste'},
  municipality: {id: 'contacts.municipality', defaultMessage: 'Municipality'},
  hospital: {id: 'contacts.hospital', defaultMessage: 'Hospital'},
});
