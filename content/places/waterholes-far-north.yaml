- id: dzombo-west-waterhole
  name: Dzombo West Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.28081
  lon: 31.38791
  nameMeaning:
    text: >-
      After the Dzombo stream, from dzombolo: to wait for something that takes its time.
    language: Tsonga
    source: https://www.nhongosafaris.com/post/the-big-tuskers-of-the-kruger-national-park

- id: rooibosrand-dam
  name: Rooibosrand Dam
  type: waterhole
  label: Dam
  lat: -23.26112
  lon: 31.17123
  otherNames: [Rooibosrant]
  accessNote: On a road reserved for guests of Bateleur camp.
  nameMeaning:
    text: Appears to join rooibos, a name for the red bushwillow, and rand, “ridge” or “edge”.
    language: Afrikaans
    source: https://scientificlib.com/en/Biology/Plants/Magnoliophyta/CombretumApiculatum01.html

- id: nkokodzi-waterhole
  name: Nkokodzi Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.24326
  lon: 31.31580

- id: silwervis-dam
  name: Silwervis Dam
  type: waterhole
  label: Dam
  lat: -23.21616
  lon: 31.22165
  otherNames: [Silvervis]
  accessNote: On a track reserved for guests of Bateleur camp, about 1 km from the public road.
  nameMeaning:
    text: Literally “silver fish”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: joao-waterhole
  name: João Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.14282
  lon: 31.36442
  otherNames: [Joao]
  nameMeaning:
    text: >-
      “John”. Dr Tol Pienaar named it in 1961 for a Shingwedzi mechanic who helped him survey the
      river's fish.
    language: Portuguese
    source: https://www.nhongosafaris.com/post/the-big-tuskers-of-the-kruger-national-park

- id: mashagadzi-waterhole
  name: Mashagadzi Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.13991
  lon: 31.41909

- id: lamont-waterhole
  name: Lamont Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.07159
  lon: 31.40530

- id: nwarihlangari-waterhole
  name: N'warihlangari Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -22.99348
  lon: 31.31832

- id: boyela-waterhole
  name: Boyela Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.94257
  lon: 31.28526

- id: magamba-waterhole
  name: Magamba Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.76910
  lon: 31.19423

- id: elandskuil-waterhole
  name: Elandskuil Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -22.70447
  lon: 31.16489

- id: coetzer-waterhole
  name: Coetzer Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.69730
  lon: 31.02094

- id: mandadzidzi-waterhole
  name: Mandadzidzi Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -22.69073
  lon: 31.16443

- id: matukwala-dam
  name: Matukwala Dam
  type: waterhole
  label: Dam
  lat: -22.68161
  lon: 30.96196

- id: witsand-waterhole
  name: Witsand Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.66670
  lon: 30.99244
  nameMeaning:
    text: Literally “white sand”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: klopperfontein-waterhole
  name: Klopperfontein Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.63602
  lon: 31.16089
  nameMeaning:
    text: >-
      “Klopper's spring”, after the ivory hunter Dirk Klopper, who often camped here.
    language: Afrikaans
    source: https://krugerpark.co.za/Self_Drive_in_the_Far_North-travel/explore-kruger-park-klopperfonteinparfuri.html

- id: klopperfontein-dam
  name: Klopperfontein Dam
  type: waterhole
  label: Dam
  lat: -22.62851
  lon: 31.17218
  nameMeaning:
    text: >-
      “Klopper's spring”, after the ivory hunter Dirk Klopper, who often camped here.
    language: Afrikaans
    source: https://krugerpark.co.za/Self_Drive_in_the_Far_North-travel/explore-kruger-park-klopperfonteinparfuri.html
  history:
    text: >-
      The drift over the stream here was built by the ivory hunter Cecil Barnard, known as Bvekenya,
      “the swaggerer”. In his poaching days he hid out on an island in the Limpopo.
    source: https://krugerpark.co.za/Self_Drive_in_the_Far_North-travel/explore-kruger-park-klopperfonteinparfuri.html

- id: kremetart-waterhole
  name: Kremetart Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -22.59581
  lon: 31.17922
  nameMeaning:
    text: The word is a name for the baobab.
    language: Afrikaans
    source: https://phylogame.org/?p=24585

- id: mashikiri-waterhole
  name: Mashikiri Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.58617
  lon: 31.18232
  otherNames: [Mashikhiri]

- id: mazanje-waterhole
  name: Mazanje Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.56548
  lon: 31.19358

- id: nkovakulu-waterhole
  name: Nkovakulu Waterhole
  type: waterhole
  label: Waterhole
  lat: -22.53025
  lon: 31.19149
  nameMeaning:
    text: Appears to join nkova, “valley”, and kulu, “big”.
    language: Probably Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json
