- id: afsaal
  name: Afsaal
  type: picnic
  label: Picnic site
  lat: -25.28682
  lon: 31.53200
  facilities: [shop, food, toilets, braai]

- id: pretoriuskop-day-visitors
  name: Pretoriuskop Day Visitors' Area
  type: picnic
  label: Day visitors' area
  lat: -25.15608
  lon: 31.25805
  facilities: [toilets, braai]

- id: mlondozi-picnic-site
  name: Mlondozi Picnic Site
  type: picnic
  label: Picnic site
  lat: -25.03545
  lon: 31.93497
  facilities: [toilets, braai]

- id: nkuhlu
  name: Nkuhlu
  type: picnic
  label: Picnic site
  lat: -24.99692
  lon: 31.76912
  facilities: [shop, food, toilets, braai]

- id: skukuza-day-visitors
  name: Skukuza Day Visitors' Area
  type: picnic
  label: Day visitors' area
  lat: -24.99211
  lon: 31.59912
  facilities: [toilets, braai, pool]

- id: tshokwane
  name: Tshokwane
  type: picnic
  label: Picnic site
  lat: -24.78573
  lon: 31.85917
  facilities: [shop, food, toilets, braai]

- id: nhlanguleni
  name: Nhlanguleni
  type: picnic
  label: Picnic site
  lat: -24.71011
  lon: 31.65653
  facilities: [toilets, braai]

- id: muzandzeni
  name: Muzandzeni
  type: picnic
  label: Picnic site
  lat: -24.48167
  lon: 31.63474
  facilities: [toilets, braai]

- id: nwanetsi-picnic-site
  name: N'wanetsi Picnic Site
  type: picnic
  label: Picnic site
  lat: -24.45786
  lon: 31.97609
  otherNames: [Nwanetsi, Nwanedzi]
  facilities: [toilets, braai]

- id: timbavati-picnic-site
  name: Timbavati Picnic Site
  type: picnic
  label: Picnic site
  lat: -24.26057
  lon: 31.64535
  facilities: [toilets, braai]

- id: masorini-picnic-site
  name: Masorini Picnic Site
  type: picnic
  label: Picnic site
  lat: -23.92150
  lon: 31.26675
  facilities: [toilets, braai]

- id: makhadzi
  name: Makhadzi
  type: picnic
  label: Picnic site
  lat: -23.69071
  lon: 31.62126
  facilities: [toilets, braai]

- id: mooiplaas-picnic-site
  name: Mooiplaas Picnic Site
  type: picnic
  label: Picnic site
  lat: -23.55588
  lon: 31.44098
  facilities: [toilets, braai]

- id: babalala
  name: Babalala
  type: picnic
  label: Picnic site
  lat: -22.90497
  lon: 31.25168
  facilities: [toilets, braai]

- id: punda-maria-day-visitors
  name: Punda Maria Day Visitors' Area
  type: picnic
  label: Day visitors' area
  lat: -22.73471
  lon: 31.01316
  facilities: [toilets, braai]

- id: pafuri-picnic-site
  name: Pafuri Picnic Site
  type: picnic
  label: Picnic site
  lat: -22.42276
  lon: 31.24739
  facilities: [toilets, braai]
