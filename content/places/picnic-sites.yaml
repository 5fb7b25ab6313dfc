- id: afsaal
  name: Afsaal
  type: picnic
  label: Picnic site
  lat: -25.28682
  lon: 31.53200
  facilities: [shop, food, toilets, braai]
  nameMeaning:
    text: >-
      “Unsaddle”, and so a place to rest on a journey.
    language: Afrikaans
    source: https://africansky.com/african-travel/south-africa/destinations/national-parks/kruger-park/kruger-national-private-picnic-spots
  history:
    text: >-
      Transport riders camped here on their way to Delagoa Bay. A strip of sweet grazing drew
      antelope all year, so there was always meat for the pot.
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_West-travel/explore-kruger-park-malelane-skukuza.html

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
  nameMeaning:
    text: >-
      “Stream that flows all year”, after the watercourse that winds round Muntshe hill.
    language: Swati
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_East-travel/explore-kruger-park-lower-sabie-to-tshokwane.html

- id: nkuhlu
  name: Nkuhlu
  type: picnic
  label: Picnic site
  lat: -24.99692
  lon: 31.76912
  facilities: [shop, toilets, braai]
  nameMeaning:
    text: >-
      The Natal mahogany, the tree that shades the picnic site. Another account gives the word as
      Swati.
    language: Tsonga
    source: https://getaway.co.za/travel-ideas/five-of-kruger-national-parks-best-picnic-sites/embed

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
  nameMeaning:
    text: >-
      After Tshokwane, an old man with a great store of local history, who lived here until his
      death in about 1915.
    language: Probably Tsonga
    source: http://southafrica.co.za/kruger-park-picnic-heritage-sites.html

- id: nhlanguleni
  name: Nhlanguleni
  type: picnic
  label: Picnic site
  lat: -24.71011
  lon: 31.65653
  facilities: [toilets, braai]
  nameMeaning:
    text: Appears to mean “place of the magic guarri”, from nhlangula, the name of that shrub.
    language: Probably Tsonga
    source: http://www.plantzafrica.com/plantefg/eucleadiv.html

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
  nameMeaning:
    text: >-
      After the N'wanetsi River. The meaning is uncertain, but some link it to n'wetsi-n'wetsi,
      “shimmering”.
    language: Tsonga
    source: https://singita.com/2021/10/the-road-names-of-singita-kruger-national-park/

- id: timbavati-picnic-site
  name: Timbavati Picnic Site
  type: picnic
  label: Picnic site
  lat: -24.26057
  lon: 31.64535
  facilities: [toilets, braai]
  nameMeaning:
    text: After the Timbavati River, whose name is said to mean “brackish water”.
    language: Tsonga
    source: http://pathfinda.com/fr/itineraires/parcs-nationaux/parc-national-kruger-top-10-itineraires/drive-1

- id: masorini-picnic-site
  name: Masorini Picnic Site
  type: picnic
  label: Picnic site
  lat: -23.92150
  lon: 31.26675
  facilities: [toilets, braai]
  nameMeaning:
    text: >-
      The Ba-Phalaborwa's own name for the site is Psyeni, which one of their leaders explains as
      “where iron ore is melted”.
    language: Probably Sotho
    source: https://krugerpark.co.za/krugerpark-times-2-5-restored-heritage-site-19276.html

- id: makhadzi
  name: Makhadzi
  type: picnic
  label: Picnic site
  lat: -23.69071
  lon: 31.62126
  facilities: [toilets, braai]
  nameMeaning:
    text: >-
      The sister of one's father or of a chief. The picnic site takes the name from the Makhadzi
      stream.
    language: Venda
    source: http://www.thekruger.com/letaba/letaba1.htm

- id: mooiplaas-picnic-site
  name: Mooiplaas Picnic Site
  type: picnic
  label: Picnic site
  lat: -23.55588
  lon: 31.44098
  facilities: [toilets, braai]
  nameMeaning:
    text: Literally “pretty farm”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: babalala
  name: Babalala
  type: picnic
  label: Picnic site
  lat: -22.90497
  lon: 31.25168
  facilities: [toilets, braai]
  nameMeaning:
    text: The name of someone who once lived in this area.
    language: Tsonga
    source: https://www.nhongosafaris.com/post/northern-kruger-national-park-fourteen-day-adventure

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
  nameMeaning:
    text: An altered form of Maphaphuli, the name of a Venda chief.
    language: Venda
    source: https://www.wilderness-safaris.com/blog/posts/pafuri-of-the-ages
