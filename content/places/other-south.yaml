- id: malelane-bridge
  name: Malelane Bridge
  type: other
  label: Bridge
  lat: -25.46051
  lon: 31.53486

- id: lwakahle-crossing
  name: Lwakahle Crossing
  type: other
  label: River crossing
  lat: -25.37677
  lon: 31.70593

- id: crocodile-river-causeway
  name: Crocodile River Causeway
  type: other
  label: Bridge
  lat: -25.36213
  lon: 31.89368

- id: mlambane-bridge
  name: Mlambane Bridge
  type: other
  label: Bridge
  lat: -25.35644
  lon: 31.51467

- id: fihlamanzi
  name: Fihlamanzi
  type: other
  label: Memorial
  lat: -25.33559
  lon: 31.58085
  otherNames: [Glen Leary]

- id: mitomeni-dam
  name: Mitomeni Dam
  type: other
  label: Historical site
  lat: -25.25059
  lon: 31.46658
  otherNames: [Ntomeni Dam]

- id: biyamiti-bridge
  name: Biyamiti Bridge
  type: other
  label: Bridge
  lat: -25.22482
  lon: 31.57767

- id: lower-sabie-causeway
  name: Lower Sabie Causeway
  type: other
  label: Bridge
  lat: -25.12120
  lon: 31.92469

- id: mtshawu-crossing
  name: Mtshawu Crossing
  type: other
  label: River crossing
  lat: -25.02915
  lon: 31.30345

- id: albasini-ruins
  name: Albasini Ruins
  type: other
  label: Ruins
  lat: -25.02124
  lon: 31.24012

- id: sabie-low-water-bridge
  name: Sabie Low-water Bridge
  type: other
  label: Bridge
  lat: -24.99079
  lon: 31.60173

- id: skukuza-golf-course
  name: Skukuza Golf Course
  type: other
  label: Golf course
  lat: -24.98460
  lon: 31.57735

- id: sand-river-bridge
  name: Sand River Bridge
  type: other
  label: Bridge
  lat: -24.96765
  lon: 31.62558

- id: sabie-high-water-bridge
  name: Sabie High-water Bridge
  type: other
  label: Bridge
  lat: -24.95575
  lon: 31.71733
  otherNames: [H12 Bridge]

- id: mutlumuvi-bridge
  name: Mutlumuvi Bridge
  type: other
  label: Bridge
  lat: -24.94237
  lon: 31.67753

- id: nwatindlopfu-crossing
  name: N'watindlopfu Crossing
  type: other
  label: River crossing
  lat: -24.90315
  lon: 31.75149

- id: kruger-tablets
  name: Kruger Tablets
  type: other
  label: Memorial
  lat: -24.87198
  lon: 31.77469

- id: nwaswitsontso-bridge
  name: N'waswitsontso Bridge
  type: other
  label: Bridge
  lat: -24.79431
  lon: 31.86434

- id: ripape-crossing
  name: Ripape Crossing
  type: other
  label: River crossing
  lat: -24.75683
  lon: 31.69740

- id: southernmost-baobab
  name: Southernmost Baobab
  type: other
  label: Notable tree
  lat: -24.61769
  lon: 31.78545

- id: sweni-bridge
  name: Sweni Bridge
  type: other
  label: Bridge
  lat: -24.48020
  lon: 31.78026

- id: rabelais-hut
  name: Rabelais Hut
  type: other
  label: Historical site
  lat: -24.46843
  lon: 31.46846

- id: nwanetsi-bridge
  name: N'wanetsi Bridge
  type: other
  label: Bridge
  lat: -24.41976
  lon: 31.78361
