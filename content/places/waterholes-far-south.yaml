- id: matjulu-dam
  name: Matjulu Dam
  type: waterhole
  label: Dam
  lat: -25.42546
  lon: 31.45126
  otherNames: [Berg-en-Dal Dam]
  accessNote: Seen from inside Berg-en-Dal camp.

- id: matjulu-waterhole
  name: Matjulu Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.40278
  lon: 31.43657

- id: james-waterhole
  name: James Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.36638
  lon: 31.57748

- id: ampie-se-boorgat
  name: Ampie se Boorgat
  type: waterhole
  label: Waterhole
  lat: -25.35586
  lon: 31.52686

- id: gezantfombi-dam
  name: Gezantfombi Dam
  type: waterhole
  label: Dam
  lat: -25.33318
  lon: 31.87830

- id: renosterpan
  name: Renosterpan
  type: waterhole
  label: Pan
  lat: -25.32329
  lon: 31.51075

- id: biyamiti-weir
  name: Biyamiti Weir
  type: waterhole
  label: Weir
  lat: -25.27936
  lon: 31.62247

- id: gomondwane-waterhole
  name: Gomondwane Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.25485
  lon: 31.84600

- id: voortrekker-waterhole
  name: Voortrekker Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.25246
  lon: 31.46635

- id: nhlanganzwani-waterhole
  name: Nhlanganzwani Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.23373
  lon: 31.97418

- id: komapiti-waterhole
  name: Komapiti Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.22018
  lon: 31.39607

- id: duke-waterhole
  name: Duke Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.21419
  lon: 31.92425
  otherNames: [Duke's Waterhole]

- id: muhlambamadvube-waterhole
  name: Muhlambamadvube Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.20571
  lon: 31.59138

- id: mpondo-dam
  name: Mpondo Dam
  type: waterhole
  label: Dam
  lat: -25.20337
  lon: 31.71933

- id: kwaggaspan
  name: Kwaggaspan
  type: waterhole
  label: Pan
  lat: -25.14503
  lon: 31.55869

- id: shitlhave-dam
  name: Shitlhave Dam
  type: waterhole
  label: Dam
  lat: -25.14451
  lon: 31.32444
  otherNames: [Xitlhave]
