- id: kruger-tablets
  name: Kruger Tablets
  type: historical
  label: Memorial
  lat: -24.87198
  lon: 31.77469
  history:
    text: >-
      The park's trustees put up this tablet to mark the birth of South Africa's national parks. It
      records two dates: 1898, when President Paul Kruger proclaimed the Sabie Game Reserve, and
      1926, when Piet Grobler introduced the National Parks Act.
    source: https://www.krugerpark.co.za/kruger-park-history-kruger-memorial.html

- id: lindanda-memorial
  name: Lindanda Memorial
  type: historical
  label: Memorial
  lat: -24.71189
  lon: 31.92521
  otherNames: [Wolhuter Memorial]
  accessNote: >-
    Beside the S35: watch for the marker. Its position on this map is approximate.
  nameMeaning:
    text: >-
      Harry Wolhuter's Swazi nickname, which refers to a kind of loincloth that he liked to wear.
    language: Swati
    source: https://www.krugerpark.co.za/kruger-park-history-harry-wolhuter.html
  history:
    text: >-
      Two lions attacked ranger Harry Wolhuter as he rode here after dark, in 1903 or 1904: accounts
      differ. One dragged him almost 100 m by the shoulder before he killed it with his sheath
      knife. He climbed a tree while his dog, Bull, distracted the other, and reached a doctor only
      days later.
    source: https://www.krugerpark.co.za/kruger-park-history-harry-wolhuter.html

- id: trichardt-memorial
  name: Trichardt Memorial
  type: historical
  label: Memorial
  lat: -24.64738
  lon: 31.91943
  accessNote: >-
    Beside the S37: watch for the marker. Its position on this map is approximate.
  history:
    text: >-
      Louis Trichardt's Voortrekkers passed this way to the coast, through country rife with malaria
      and the cattle disease nagana. They reached Lourenço Marques, now Maputo, in April 1838. The
      trek cost Trichardt and much of his party their lives.
    source: http://pathfinda.com/fr/itineraires/parcs-nationaux/parc-national-kruger-routes-non-goudronnees/s37

- id: rabelais-hut
  name: Rabelais Hut
  type: historical
  label: Historical site
  lat: -24.46843
  lon: 31.46846
  nameMeaning:
    text: After the old farm Rabelais, itself probably named for the French satirist.
    language: French
    source: https://www.krugerpark.co.za/Self_Drive_in_the_Grasslands-travel/explore-kruger-park-orpen-to-satara.html
  history:
    text: >-
      This hut was the way into the central park until 1954. The boundary then moved west to take in
      seven farms that James and Eileen Orpen had bought and donated. The hut is now a small museum.
    source: https://www.sanparks.org/forums/viewtopic.php?t=17484

- id: william-lloyd-grave
  name: William Lloyd's Grave
  type: historical
  label: Grave
  lat: -24.39425
  lon: 31.78456
  accessNote: Near the road just outside Satara. Its position on this map is approximate.
  history:
    text: >-
      In 1920 William Lloyd was the ranger at Satara, a post reached only on foot or horseback,
      where he lived with his wife and three children. When he caught pneumonia she sent word to the
      warden, but help came too late. She buried him under a tree near their house.
    source: https://www.kurtsafari.com/de/kruger-nationalpark-nachrichten/kruger-geschichte/historische-graber-kruger-nationalpark/

- id: reitz-pontoon
  name: Reitz Pontoon
  type: historical
  label: Historical site
  lat: -24.05190
  lon: 31.72943
  otherNames: [Balule Causeway, Balule Low-water Bridge]
  nameMeaning:
    text: After Colonel Reitz, who picked the spot for the crossing.
    language: English
    source: https://thewildebeest.co.za/07462-reitz-pontoon.php
  history:
    text: >-
      From 1929 to 1937 cars crossed the Olifants here on a raft hauled along a cable by hand.
      Colonel Reitz chose the site and the mining engineer Paul Selby built the pontoon. A low-water
      bridge has taken its place.
    source: https://thewildebeest.co.za/07462-reitz-pontoon.php
