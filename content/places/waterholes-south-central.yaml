- id: orpen-dam
  name: Orpen Dam
  type: waterhole
  label: Dam
  lat: -24.79140
  lon: 31.89971
  nameMeaning:
    text: After the Orpens, the couple who gave seven farms to the park.
    language: English
    source: http://pathfinda.com/en/kruger-national-park/central-region/attractions/orpen-dam

- id: vutomi
  name: Vutomi
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.74296
  lon: 31.74086
  nameMeaning:
    text: The word means “life”.
    language: Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: lugmag-dam
  name: Lugmag Dam
  type: waterhole
  label: Dam
  lat: -24.72771
  lon: 31.67069
  nameMeaning:
    text: The word means “air force”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: mazithi-dam
  name: Mazithi Dam
  type: waterhole
  label: Dam
  lat: -24.72257
  lon: 31.83487

- id: ngwenyeni-dam
  name: Ngwenyeni Dam
  type: waterhole
  label: Dam
  lat: -24.62104
  lon: 31.67159
  nameMeaning:
    text: Appears to mean “place of the crocodile”, from ngwenya, a crocodile.
    language: Probably Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: kumana-dam
  name: Kumana Dam
  type: waterhole
  label: Dam
  lat: -24.61963
  lon: 31.79528

- id: mhisanamond-waterhole
  name: Mhisanamond Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.61227
  lon: 31.70813

- id: marheya-pan
  name: Marheya Pan
  type: waterhole
  label: Pan
  lat: -24.59126
  lon: 31.78754

- id: mahlabyanini-waterhole
  name: Mahlabyanini Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.58552
  lon: 31.51504

- id: fairfield-waterhole
  name: Fairfield Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.56242
  lon: 31.59375

- id: mondzweni-waterhole
  name: Mondzweni Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.55900
  lon: 31.64207
  nameMeaning:
    text: >-
      “At the leadwood tree”.
    language: Tsonga
    source: https://www.krugerpark.co.za/Self_Drive_around_Mopaniveld-travel/explore-kruger-park-engelhard-dam.html

- id: nkaya-pan
  name: Nkaya Pan
  type: waterhole
  label: Pan
  lat: -24.53155
  lon: 31.75697

- id: shimangwaneni-dam
  name: Shimangwaneni Dam
  type: waterhole
  label: Dam
  lat: -24.50394
  lon: 31.63808
  otherNames: [Ximangwaneni]

- id: welverdiend-waterhole
  name: Welverdiend Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.50355
  lon: 31.70175
  nameMeaning:
    text: >-
      “Well earned”, for the hard work of sinking the borehole in about 1975.
    language: Afrikaans
    source: http://www.thekruger.com/satara/satara3.htm

- id: nwamatsatsa-waterhole
  name: N'wamatsatsa Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.47907
  lon: 31.45853
