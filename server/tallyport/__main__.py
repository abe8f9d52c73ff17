from tallyport.cli import main

main()
