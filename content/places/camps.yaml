- id: malelane
  name: Malelane
  type: camp
  label: Satellite camp
  lat: -25.47686
  lon: 31.51164
  otherNames: [Malalane]
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Malelane Gate.

- id: berg-en-dal
  name: Berg-en-Dal
  type: camp
  label: Rest camp
  lat: -25.42626
  lon: 31.44746
  otherNames: [Berg en Dal]
  facilities: [fuel, shop, food, toilets, braai, pool, camping]

- id: crocodile-bridge
  name: Crocodile Bridge
  type: camp
  label: Rest camp
  lat: -25.35833
  lon: 31.89391
  otherNames: [Krokodilbrug, Croc Bridge]
  facilities: [fuel, shop, toilets, braai, camping]

- id: biyamiti
  name: Biyamiti
  type: camp
  label: Bushveld camp
  lat: -25.30811
  lon: 31.71035
  otherNames: [Mbyamiti]
  facilities: [toilets, braai]
  accessNote: Overnight guests only.

- id: pretoriuskop
  name: Pretoriuskop
  type: camp
  label: Rest camp
  lat: -25.16899
  lon: 31.26870
  facilities: [fuel, shop, food, toilets, braai, pool, camping]

- id: lower-sabie
  name: Lower Sabie
  type: camp
  label: Rest camp
  lat: -25.11994
  lon: 31.91438
  otherNames: [Onder-Sabie]
  facilities: [fuel, shop, food, toilets, braai, pool, camping]

- id: skukuza
  name: Skukuza
  type: camp
  label: Rest camp
  lat: -24.99651
  lon: 31.59199
  otherNames: [Sabi Bridge]
  facilities: [fuel, shop, food, toilets, braai, pool, camping, atm, doctor]

- id: talamati
  name: Talamati
  type: camp
  label: Bushveld camp
  lat: -24.55625
  lon: 31.55520
  facilities: [toilets, braai]
  accessNote: Overnight guests only.

- id: orpen
  name: Orpen
  type: camp
  label: Rest camp
  lat: -24.47566
  lon: 31.39048
  facilities: [fuel, shop, toilets, braai, pool]

- id: maroela
  name: Maroela
  type: camp
  label: Satellite camp
  lat: -24.45610
  lon: 31.39912
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Orpen.

- id: tamboti
  name: Tamboti
  type: camp
  label: Satellite camp
  lat: -24.45398
  lon: 31.40526
  otherNames: [Tamboti Tented Camp]
  facilities: [toilets, braai]
  accessNote: Overnight guests only. Check in at Orpen.

- id: satara
  name: Satara
  type: camp
  label: Rest camp
  lat: -24.39220
  lon: 31.78047
  facilities: [fuel, shop, food, toilets, braai, pool, camping]

- id: roodewal
  name: Roodewal
  type: camp
  label: Bush lodge
  lat: -24.14663
  lon: 31.63285
  facilities: [toilets, braai]
  accessNote: Booked as a whole by one party, and closed to other visitors.

- id: balule
  name: Balule
  type: camp
  label: Satellite camp
  lat: -24.05398
  lon: 31.73302
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Olifants.

- id: olifants
  name: Olifants
  type: camp
  label: Rest camp
  lat: -24.00455
  lon: 31.73869
  facilities: [fuel, shop, food, toilets, braai, pool]

- id: letaba
  name: Letaba
  type: camp
  label: Rest camp
  lat: -23.85430
  lon: 31.57451
  facilities: [fuel, shop, food, toilets, braai, pool, camping, atm]

- id: shimuwini
  name: Shimuwini
  type: camp
  label: Bushveld camp
  lat: -23.71466
  lon: 31.26630
  facilities: [toilets, braai, pool]
  accessNote: Overnight guests only.

- id: boulders
  name: Boulders
  type: camp
  label: Bush lodge
  lat: -23.60793
  lon: 31.37501
  facilities: [toilets, braai]
  accessNote: Booked as a whole by one party, and closed to other visitors.

- id: tsendze
  name: Tsendze
  type: camp
  label: Satellite camp
  lat: -23.55647
  lon: 31.44417
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Mopani.

- id: mopani
  name: Mopani
  type: camp
  label: Rest camp
  lat: -23.52164
  lon: 31.39913
  facilities: [fuel, shop, food, toilets, braai, pool]

- id: bateleur-camp
  name: Bateleur
  type: camp
  label: Bushveld camp
  lat: -23.23343
  lon: 31.20136
  facilities: [toilets, braai]
  accessNote: Overnight guests only.

- id: shingwedzi
  name: Shingwedzi
  type: camp
  label: Rest camp
  lat: -23.10784
  lon: 31.43415
  facilities: [fuel, shop, food, toilets, braai, pool, camping]

- id: sirheni
  name: Sirheni
  type: camp
  label: Bushveld camp
  lat: -22.94606
  lon: 31.22154
  facilities: [toilets, braai]
  accessNote: Overnight guests only.

- id: punda-maria
  name: Punda Maria
  type: camp
  label: Rest camp
  lat: -22.69187
  lon: 31.01659
  otherNames: [Punda Milia]
  facilities: [fuel, shop, food, toilets, braai, pool, camping]

- id: pafuri-border-camp
  name: Pafuri Border Camp
  type: camp
  label: Guest houses
  lat: -22.44968
  lon: 31.31066
  otherNames: [TEBA, WENELA]
  facilities: [toilets, braai, pool]
  accessNote: Overnight guests only.
