- id: renosterkoppies-waterhole
  name: Renosterkoppies Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.12340
  lon: 31.60622

- id: transport-dam
  name: Transport Dam
  type: waterhole
  label: Dam
  lat: -25.11874
  lon: 31.49137
  otherNames: [Vervoer Dam]

- id: sunset-dam
  name: Sunset Dam
  type: waterhole
  label: Dam
  lat: -25.11605
  lon: 31.91177

- id: mestel-dam
  name: Mestel Dam
  type: waterhole
  label: Dam
  lat: -25.11533
  lon: 31.21414

- id: nwatimhiri-dam
  name: N'watimhiri Dam
  type: waterhole
  label: Dam
  lat: -25.05400
  lon: 31.80193
  otherNames: [Nwatimhiri]

- id: de-laporte-waterhole
  name: De Laporte Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.05206
  lon: 31.57361

- id: nwaswitshaka-waterhole
  name: N'waswitshaka Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.03651
  lon: 31.51353

- id: mlondozi-dam
  name: Mlondozi Dam
  type: waterhole
  label: Dam
  lat: -25.03521
  lon: 31.92856
  accessNote: Seen from Mlondozi Picnic Site.

- id: nyamundwa-dam
  name: Nyamundwa Dam
  type: waterhole
  label: Dam
  lat: -25.02422
  lon: 31.33390

- id: muntshe-waterhole
  name: Muntshe Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.94723
  lon: 31.91946

- id: rietpan
  name: Rietpan
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.89920
  lon: 31.91522

- id: mantimahle-dam
  name: Mantimahle Dam
  type: waterhole
  label: Dam
  lat: -24.89850
  lon: 31.73000

- id: olifantdrinkgat
  name: Olifantdrinkgat
  type: waterhole
  label: Pan
  lat: -24.89778
  lon: 31.74802

- id: jones-se-dam
  name: Jones se Dam
  type: waterhole
  label: Dam
  lat: -24.85677
  lon: 31.75291
  otherNames: [Jones's Dam]

- id: manzimhlophe-waterhole
  name: Manzimhlophe Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.84305
  lon: 31.73529

- id: leeupan
  name: Leeupan
  type: waterhole
  label: Pan
  lat: -24.83708
  lon: 31.80934
  otherNames: [Leeu Pan]

- id: silolweni
  name: Silolweni
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.82469
  lon: 31.83436
  otherNames: [Siloweni]
