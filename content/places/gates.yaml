- id: malelane-gate
  name: Malelane Gate
  type: gate
  label: Entrance gate
  lat: -25.46224
  lon: 31.53225
  otherNames: [Malalane Gate]

- id: crocodile-bridge-gate
  name: Crocodile Bridge Gate
  type: gate
  label: Entrance gate
  lat: -25.35848
  lon: 31.89259

- id: numbi-gate
  name: Numbi Gate
  type: gate
  label: Entrance gate
  lat: -25.15524
  lon: 31.19779

- id: phabeni-gate
  name: Phabeni Gate
  type: gate
  label: Entrance gate
  lat: -25.02502
  lon: 31.24188

- id: paul-kruger-gate
  name: Paul Kruger Gate
  type: gate
  label: Entrance gate
  lat: -24.98105
  lon: 31.48483
  otherNames: [Kruger Gate]

- id: orpen-gate
  name: Orpen Gate
  type: gate
  label: Entrance gate
  lat: -24.48138
  lon: 31.39045

- id: phalaborwa-gate
  name: Phalaborwa Gate
  type: gate
  label: Entrance gate
  lat: -23.94570
  lon: 31.16606

- id: giriyondo-border-post
  name: Giriyondo Border Post
  type: gate
  label: Border post
  lat: -23.58432
  lon: 31.65957
  accessNote: >-
    Crossing to Mozambique, with shorter hours than the entrance gates. Passports and vehicle papers
    are required.

- id: punda-maria-gate
  name: Punda Maria Gate
  type: gate
  label: Entrance gate
  lat: -22.73729
  lon: 31.01048

- id: pafuri-border-post
  name: Pafuri Border Post
  type: gate
  label: Border post
  lat: -22.44922
  lon: 31.31553
  accessNote: >-
    Crossing to Mozambique, with shorter hours than the entrance gates. Passports and vehicle papers
    are required.

- id: pafuri-gate
  name: Pafuri Gate
  type: gate
  label: Entrance gate
  lat: -22.39985
  lon: 31.04128
