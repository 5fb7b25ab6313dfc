export const colors = {
  background: '#161A13',
  surface: '#21271C',
  surfaceRaised: '#2C3425',
  border: '#3A4331',
  text: '#F3EDDF',
  textSubtle: '#CFCAB8',
  textHint: '#A5A490',
  accent: '#EDB44C',
  onAccent: '#201804',
  selectionBackground: '#4C6B38',
  selectionBorder: '#93C476',
  statusSuccess: '#93C476',
  statusWarning: '#F2A65A',
  statusWarningBackground: '#3A2C16',
  statusWarningBorder: '#6B4C1E',
  statusError: '#F28B82',
  statusErrorBackground: '#3B211D',
  statusErrorBorder: '#6E3932',
  positionMarker: '#1F74E8',
  positionMarkerStale: '#8B8F88',
  onMarker: '#FFFFFF',
  /** Controls that float on a map or a photo. */
  overlay: 'rgba(22, 26, 19, 0.97)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  photoBackground: '#000000',
} as const;

/** Disc colours of map markers and of the matching badges in lists. */
export const markerColors = {
  camp: '#3F6B35',
  gate: '#4A4A44',
  picnic: '#A85F16',
  waterhole: '#22789E',
  viewpoint: '#1F7A6D',
  historical: '#85522F',
  other: '#5E6470',
  fieldNote: '#6B7A1F',
  pride: '#9A6410',
  road: '#6B5B3E',
  sighting: '#B57A12',
} as const;

/** One colour for each quantile bin of the road statistics, fewest reports first. */
export const roadStatisticColors = ['#D9C2E6', '#B98AD0', '#9554B5', '#6C2A8F', '#3D0F5C'] as const;
