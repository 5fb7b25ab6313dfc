- id: malelane-gate
  name: Malelane Gate
  type: gate
  label: Entrance gate
  lat: -25.46224
  lon: 31.53225
  otherNames: [Malalane Gate]
  nameMeaning:
    text: >-
      Disputed. One account traces it to the Malalane regiment of King Mswati II, which guarded the
      Crocodile River crossing; another to emlalani, “place of the lala palms”.
    language: Swati
    source: http://www.sanparks.org/forums/viewtopic.php?p=506939

- id: crocodile-bridge-gate
  name: Crocodile Bridge Gate
  type: gate
  label: Entrance gate
  lat: -25.35848
  lon: 31.89259
  nameMeaning:
    text: After the bridge that carried the Selati railway over the Crocodile River.
    language: English
    source: https://www.everand.com/article/456615201/Knp-History-History-Of-Camps

- id: numbi-gate
  name: Numbi Gate
  type: gate
  label: Entrance gate
  lat: -25.15524
  lon: 31.19779
  nameMeaning:
    text: >-
      The fruit of the Transvaal milkplum, or stamvrug. This is disputed: another account makes it a
      Tsonga word for a meeting place.
    language: Swati
    source: https://krugerpark.co.za/Self_Drive_in_the_South_West-travel/explore-kruger-park-Numbi-gate.html

- id: phabeni-gate
  name: Phabeni Gate
  type: gate
  label: Entrance gate
  lat: -25.02502
  lon: 31.24188
  nameMeaning:
    text: >-
      “Shelter” or “cave”, after the stream just inside the gate.
    language: Sotho
    source: https://www.everand.com/article/689366784/Knp-History-History-Of-Gates

- id: paul-kruger-gate
  name: Paul Kruger Gate
  type: gate
  label: Entrance gate
  lat: -24.98105
  lon: 31.48483
  otherNames: [Kruger Gate]
  nameMeaning:
    text: After President Paul Kruger, who proclaimed the Sabie Game Reserve in 1898.
    language: Afrikaans
    source: https://www.krugerpark.co.za/kruger-park-history-kruger-memorial.html

- id: orpen-gate
  name: Orpen Gate
  type: gate
  label: Entrance gate
  lat: -24.48138
  lon: 31.39045
  nameMeaning:
    text: >-
      Honours the Orpen family. In the 1930s and 1940s Eileen Orpen bought seven farms, almost
      24,500 hectares, and gave them to the park.
    language: English
    source: https://www.sanparks.org/forums/viewtopic.php?p=27826

- id: phalaborwa-gate
  name: Phalaborwa Gate
  type: gate
  label: Entrance gate
  lat: -23.94570
  lon: 31.16606
  nameMeaning:
    text: >-
      “Better than the south”, the verdict of Sotho people who moved here from farther south.
    language: Sotho
    source: https://en.wikipedia.org/wiki/Phalaborwa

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
  nameMeaning:
    text: >-
      A play on punda milia, “zebra”, the first animals that ranger J. J. Coetser met here in 1919,
      and on the name of his wife, Maria. Some say that he simply had the Swahili wrong.
    language: Swahili
    source: https://dewetswild.com/2013/11/02/punda-maria-rest-camp-kruger-national-park/

- id: pafuri-border-post
  name: Pafuri Border Post
  type: gate
  label: Border post
  lat: -22.44922
  lon: 31.31553
  accessNote: >-
    Crossing to Mozambique, with shorter hours than the entrance gates. Passports and vehicle papers
    are required.
  nameMeaning:
    text: An altered form of Maphaphuli, the name of a Venda chief.
    language: Venda
    source: https://www.wilderness-safaris.com/blog/posts/pafuri-of-the-ages

- id: pafuri-gate
  name: Pafuri Gate
  type: gate
  label: Entrance gate
  lat: -22.39985
  lon: 31.04128
  nameMeaning:
    text: An altered form of Maphaphuli, the name of a Venda chief.
    language: Venda
    source: https://www.wilderness-safaris.com/blog/posts/pafuri-of-the-ages
