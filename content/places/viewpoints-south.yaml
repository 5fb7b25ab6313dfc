- id: gardenia-hide
  name: Gardenia Hide
  type: viewpoint
  label: Hide
  lat: -25.37370
  lon: 31.60763

- id: mlambane-lookout
  name: Mlambane Lookout
  type: viewpoint
  label: Lookout
  lat: -25.36832
  lon: 31.55448

- id: hippo-pool
  name: Hippo Pool
  type: viewpoint
  label: Lookout
  lat: -25.36701
  lon: 31.86890
  otherNames: [Hippo Pools]
  accessNote: Leave your vehicle only when a ranger is on duty to escort you.

- id: biyamiti-hide
  name: Biyamiti Hide
  type: viewpoint
  label: Hide
  lat: -25.30676
  lon: 31.71138
  accessNote: Inside Biyamiti camp, for its overnight guests only.

- id: ntandanyathi-hide
  name: Ntandanyathi Hide
  type: viewpoint
  label: Hide
  lat: -25.20733
  lon: 31.95958
  otherNames: [Nthandanyathi]

- id: mathekenyane
  name: Mathekenyane
  type: viewpoint
  label: Lookout
  lat: -25.06730
  lon: 31.55166
  otherNames: [Granokop]

- id: lake-panic
  name: Lake Panic Hide
  type: viewpoint
  label: Hide
  lat: -24.98132
  lon: 31.56609

- id: nkumbe-lookout
  name: Nkumbe Lookout
  type: viewpoint
  label: Lookout
  lat: -24.85741
  lon: 31.89477

- id: nwamuriwa-lookout
  name: N'wamuriwa Lookout
  type: viewpoint
  label: Lookout
  lat: -24.85000
  lon: 31.89455
  otherNames: [N'wamuriva]

- id: orpen-dam-lookout
  name: Orpen Dam Lookout
  type: viewpoint
  label: Lookout
  lat: -24.79184
  lon: 31.89793

- id: talamati-hide
  name: Talamati Hide
  type: viewpoint
  label: Hide
  lat: -24.55615
  lon: 31.55628
  accessNote: Inside Talamati camp, for its overnight guests only.

- id: sweni-hide
  name: Sweni Hide
  type: viewpoint
  label: Hide
  lat: -24.47360
  lon: 31.97311

- id: tamboti-hide
  name: Tamboti Hide
  type: viewpoint
  label: Hide
  lat: -24.45513
  lon: 31.40326
  accessNote: Inside Tamboti camp, for its overnight guests only.

- id: bobbejaankrans
  name: Bobbejaankrans
  type: viewpoint
  label: Lookout
  lat: -24.40686
  lon: 31.57248

- id: timbavati-river-lookout
  name: Timbavati River Lookout
  type: viewpoint
  label: Lookout
  lat: -24.40606
  lon: 31.52370

- id: ratel-pan-hide
  name: Ratel Pan Hide
  type: viewpoint
  label: Hide
  lat: -24.24206
  lon: 31.64276
  otherNames: [Ratelpan]
