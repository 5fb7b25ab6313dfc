- id: olifants-high-water-bridge
  name: Olifants High-water Bridge
  type: other
  label: Bridge
  lat: -24.06154
  lon: 31.68922

- id: masorini
  name: Masorini
  type: other
  label: Archaeological site
  lat: -23.92162
  lon: 31.26711

- id: anna-ledeboer-grave
  name: Anna Ledeboer's Grave
  type: other
  label: Memorial
  lat: -23.83436
  lon: 31.63333

- id: letaba-high-water-bridge
  name: Letaba High-water Bridge
  type: other
  label: Bridge
  lat: -23.81225
  lon: 31.58230

- id: letaba-low-water-bridge
  name: Letaba Low-water Bridge
  type: other
  label: Bridge
  lat: -23.75926
  lon: 31.37118

- id: tsendze-crossing
  name: Tsendze Crossing
  type: other
  label: River crossing
  lat: -23.61650
  lon: 31.44983

- id: tropic-of-capricorn
  name: Tropic of Capricorn
  type: other
  label: Landmark
  lat: -23.43901
  lon: 31.34158

- id: dipeni
  name: Dipeni
  type: other
  label: Historical site
  lat: -23.21402
  lon: 31.54416
  otherNames: [Dipene]

- id: shingwedzi-causeway
  name: Shingwedzi Causeway
  type: other
  label: River crossing
  lat: -23.10723
  lon: 31.43760

- id: shingwedzi-high-water-bridge
  name: Shingwedzi High-water Bridge
  type: other
  label: Bridge
  lat: -23.09350
  lon: 31.41870

- id: nkulumbeni-crossing
  name: Nkulumbeni Crossing
  type: other
  label: River crossing
  lat: -23.01177
  lon: 31.37122

- id: baobab-hill
  name: Baobab Hill
  type: other
  label: Historical site
  lat: -22.49351
  lon: 31.20359

- id: thulamela
  name: Thulamela
  type: other
  label: Archaeological site
  lat: -22.43247
  lon: 31.19486
  accessNote: The hilltop can be visited only on a guided tour, booked in advance.

- id: crooks-corner
  name: Crooks' Corner
  type: other
  label: Historical site
  lat: -22.42607
  lon: 31.30747
  otherNames: [Crook's Corner]

- id: luvuvhu-bridge
  name: Luvuvhu Bridge
  type: other
  label: Bridge
  lat: -22.42261
  lon: 31.21917
  otherNames: [Pafuri Bridge, Levubu]
